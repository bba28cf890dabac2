import { defineMessages } from './defineMessages';

export const legal = defineMessages({
  en: {
    privacy: {
      title: 'Privacy policy',
      link: 'Privacy',
      sections: {
        recordings: {
          title: 'Your child’s voice',
          body: 'Recordings stay on this phone. They are never uploaded or backed up. The five newest of each card are kept, and you can clear them in Settings.',
        },
        account: {
          title: 'What we store',
          body: 'Your e-mail address, your passkeys’ public keys and device names, and your store receipts. For each child: the nickname, picture, grade, textbook, progress and practice time. We use them only to run Myna for you.',
        },
        photos: {
          title: 'Photos of pages',
          body: 'Photos you choose for New Images are uploaded to make cards. They and their text are stored without your account or child, and deleted after 30 days.',
        },
        feedback: {
          title: 'Feedback',
          body: 'Feedback is stored without your account. We know who wrote it only if you add a reply address.',
        },
        scanning: {
          title: 'Scanning a barcode',
          body: 'The camera’s picture stays on this phone. On Android, barcodes are read by Google’s ML Kit, which may send Google the phone’s model, an installation identifier, and figures on its own use and speed. You can type the number or browse instead.',
        },
        tracking: {
          title: 'No ads, no tracking',
          body: 'Myna has no advertising or analytics of its own, and we do not sell your data. Our servers see your network address, and use it to limit repeated requests.',
        },
        control: {
          title: 'You are in control',
          body: 'Edit or delete a child’s profile under Me. Delete your account under Settings, Account: this removes your data from our database and this phone straight away. For anything else, write to us under Feedback.',
        },
      },
    },
    terms: {
      title: 'Terms of use',
      link: 'Terms',
      sections: {
        account: {
          title: 'Your account',
          body: 'An account is for a parent or guardian, who agrees to these terms for the children on it. Keep your e-mail and passkeys to yourself.',
        },
        subscription: {
          title: 'Subscription',
          body: 'Practice, stories and New Images need a subscription. The app store charges the price shown when you subscribe, and again each period until you cancel at least 24 hours before a renewal. Refunds follow the store’s rules.',
        },
        trial: {
          title: 'Free trial',
          body: 'Each account gets one free trial. It becomes a paid subscription unless you cancel at least 24 hours before it ends.',
        },
        content: {
          title: 'Lessons and stories',
          body: 'They are for your family’s own study. Please do not copy or resell them. Voices may be computer-generated.',
        },
        photos: {
          title: 'Your photos',
          body: 'Upload only pages you are allowed to use, without people or personal details. Cards are made automatically and may contain mistakes, which you can edit.',
        },
      },
    },
  },
  zh: {
    privacy: {
      title: '隐私政策',
      link: '隐私政策',
      sections: {
        recordings: {
          title: '孩子的声音',
          body: '录音只保存在这部手机上，不会上传，也不会备份。每张卡片保留最近 5 条，您可以在“设置”里清除。',
        },
        account: {
          title: '我们保存什么',
          body: '您的邮箱、通行密钥的公钥和设备名称、应用商店的购买凭证；每个孩子的昵称、头像、年级、课本、学习进度和练习时长。这些信息只用于为您提供服务。',
        },
        photos: {
          title: '书页照片',
          body: '您在“新图片”里选择的照片会上传，用来生成卡片。照片和文字不与账号或孩子关联，30 天后删除。',
        },
        feedback: {
          title: '意见反馈',
          body: '反馈不与账号关联。只有您留下回复邮箱，我们才知道是谁写的。',
        },
        scanning: {
          title: '扫描条形码',
          body: '扫码画面只在这部手机上处理。安卓手机使用 Google 的 ML Kit 识别条形码，它可能向 Google 发送手机型号、安装标识，以及它自身的使用和性能数据。您也可以输入书号或按出版社查找。',
        },
        tracking: {
          title: '没有广告，没有追踪',
          body: '八哥跟读本身没有广告和统计分析，也不会出售您的数据。服务器会看到您的网络地址，用来限制过于频繁的请求。',
        },
        control: {
          title: '一切由您做主',
          body: '在“我的”里可以修改或删除孩子的资料。在“设置 - 账号”里可以注销账号，您的数据会立即从我们的数据库和这部手机上删除。其他问题请通过“意见反馈”告诉我们。',
        },
      },
    },
    terms: {
      title: '用户协议',
      link: '用户协议',
      sections: {
        account: {
          title: '您的账号',
          body: '账号供家长或监护人使用，并由其代表账号里的孩子同意本协议。请保管好您的邮箱和通行密钥。',
        },
        subscription: {
          title: '会员',
          body: '跟读练习、故事和“新图片”需要开通会员。应用商店按开通时显示的价格扣费，之后每期自动续费，直到您在续费前至少 24 小时取消。退款按应用商店的规则办理。',
        },
        trial: {
          title: '免费试用',
          body: '每个账号可以免费试用一次。如果没有在试用结束前至少 24 小时取消，会自动转为付费会员。',
        },
        content: {
          title: '课文和故事',
          body: '内容仅供您的家庭学习使用，请勿复制或转售。示范朗读可能由计算机合成。',
        },
        photos: {
          title: '您的照片',
          body: '请只上传您有权使用的书页，不要包含人像或个人信息。卡片是自动生成的，可能有错，您可以修改。',
        },
      },
    },
  },
});
