import { defineMessages } from './defineMessages';

export const subscription = defineMessages({
  en: {
    title: 'Subscription',
    seePlans: 'See plans',
    restore: 'Restore',
    restorePurchase: 'Restore purchase',
    restoreHelp: 'Already paid on this store account?',
    manage: 'Manage in the store',
    manageHelp: 'Change plan, payment or cancel',
    updatePayment: 'Update payment',
    periods: { month: 'Monthly', year: 'Yearly' },
    prices: { month: '{{price}} a month', year: '{{price}} a year' },
    benefits: {
      lessons: 'Read along with every lesson',
      stories: 'Classic stories to watch and hear',
      photos: 'Cards from your own photos',
    },
    paywall: {
      title: 'Ten minutes of English, every\u00a0day',
      plans: 'Plans',
      bestValue: 'Best value',
      monthlyEquivalent: '{{price}} a month',
      startTrial: 'Start {{dayCount}}-day free trial',
      subscribe: 'Subscribe',
      trialTerms: 'Then {{price}}, renewing until you cancel.',
      renewalTerms: '{{price}}, renewing until you cancel.',
    },
    storeUnavailable: {
      title: 'The store is not available',
      message:
        'Subscriptions cannot be bought right now. You can still browse textbooks and stories.',
    },
    waitingForStore: {
      title: 'Waiting for the store',
      message: 'Follow the steps the store shows you.',
    },
    confirming: {
      title: 'Confirming your subscription',
      message: 'This usually takes a few seconds.',
    },
    unconfirmed: {
      title: 'This is taking longer than usual',
      message: 'Your purchase is saved and we will keep trying. You do not need to pay again.',
    },
    notices: {
      confirmed: 'All set. Everything is unlocked!',
      cancelled: 'Purchase cancelled. You were not charged.',
      failed: 'The purchase did not go through. Please try again.',
      unavailable: 'The store is not available right now.',
      nothingToRestore: 'No subscription was found on this store account.',
      expired: 'That subscription has expired. Choose a plan to carry on.',
      invalid:
        'We could not confirm that purchase. If you were charged, tell us under Me, Feedback.',
      used_by_another_account:
        'That subscription belongs to another Myna account. Sign in with that one.',
      trial_already_used:
        'This account has had its free trial. Restore once the paid period starts.',
    },
    states: {
      none: {
        title: 'Unlock Myna',
        summary: 'Not subscribed',
        message: 'One subscription covers every child on your account.',
      },
      trial: {
        title: 'Free trial',
        summary: 'Free until {{date}}',
        message: 'Your plan starts when the trial ends, unless you cancel first.',
      },
      active: {
        title: 'You are subscribed',
        summary: 'Paid until {{date}}',
        message: 'Your plan renews on that day, unless you cancel first.',
      },
      grace: {
        title: 'Payment problem',
        summary: 'Fix payment by {{date}}',
        message: 'The store could not take the renewal. Everything works until then.',
      },
      expired: {
        title: 'Subscription ended',
        summary: 'Ended on {{date}}',
        message: 'All progress is kept. Subscribe again to carry on.',
      },
    },
    cancelling: {
      title: 'How to cancel',
      ios: 'Open the Settings app, tap your name, then Subscriptions, then Myna.',
      android: 'Open the app store you paid in, go to Subscriptions, then Myna.',
      terms:
        'Cancel at least 24 hours before the renewal. You keep access until the period ends. Deleting the app does not cancel.',
    },
  },
  zh: {
    title: '会员',
    seePlans: '查看会员方案',
    restore: '恢复购买',
    restorePurchase: '恢复购买',
    restoreHelp: '之前买过会员？',
    manage: '到应用商店管理',
    manageHelp: '更换方案或取消续费',
    updatePayment: '更新付款方式',
    periods: { month: '连续包月', year: '连续包年' },
    prices: { month: '每月 {{price}}', year: '每年 {{price}}' },
    benefits: {
      lessons: '每篇课文都能跟读',
      stories: '经典故事，能看也能听',
      photos: '拍下书页，生成跟读卡片',
    },
    paywall: {
      title: '每天十分钟，开口说英语',
      plans: '会员方案',
      bestValue: '最划算',
      monthlyEquivalent: '折合每月 {{price}}',
      startTrial: '免费试用 {{dayCount}} 天',
      subscribe: '开通会员',
      trialTerms: '试用结束后{{price}}\n自动续费，可随时取消',
      renewalTerms: '{{price}}\n自动续费，可随时取消',
    },
    storeUnavailable: {
      title: '应用商店暂不可用',
      message: '暂时无法开通会员，\n课本和故事仍可浏览。',
    },
    waitingForStore: { title: '正在等待应用商店', message: '请按应用商店的提示操作。' },
    confirming: { title: '正在确认会员', message: '通常只需要几秒钟。' },
    unconfirmed: {
      title: '比平时慢了一些',
      message: '购买记录已保存，我们会继续确认，不需要再次付款。',
    },
    notices: {
      confirmed: '会员已开通，开始学吧！',
      cancelled: '已取消购买，没有扣费。',
      failed: '购买未成功，请重试。',
      unavailable: '应用商店暂不可用。',
      nothingToRestore: '这个商店账号下没有找到会员记录。',
      expired: '这份会员已过期，请选择一个方案继续使用。',
      invalid: '无法确认这笔购买。如果已经扣费，请在“我的 - 意见反馈”告诉我们。',
      used_by_another_account: '这份会员属于另一个八哥跟读账号，请用那个账号登录。',
      trial_already_used: '这个账号已经用过免费试用，请在付费周期开始后恢复购买。',
    },
    states: {
      none: {
        title: '开通八哥会员',
        summary: '尚未开通',
        message: '一份会员，家里的孩子都能用。',
      },
      trial: {
        title: '免费试用中',
        summary: '试用至 {{date}}',
        message: '试用结束后扣费，可随时取消。',
      },
      active: {
        title: '您已是会员',
        summary: '有效期至 {{date}}',
        message: '到期自动续费，可随时取消。',
      },
      grace: {
        title: '续费没有成功',
        summary: '可用至 {{date}}',
        message: '应用商店扣款失败，请在这之前更新付款方式。',
      },
      expired: {
        title: '会员已到期',
        summary: '已于 {{date}}到期',
        message: '进度都还在，续费就能接着学。',
      },
    },
    cancelling: {
      title: '如何取消续费',
      ios: '打开手机的“设置”，点您的名字，再点“订阅”，选择“八哥跟读”。',
      android: '打开付款时使用的应用商店，进入“订阅”，选择“八哥跟读”。',
      terms: '请至少在续费前 24 小时取消。取消后仍可用到本期结束。卸载应用不会取消续费。',
    },
  },
});
