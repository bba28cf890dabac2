import checkmarkCircle from '@iconify-icons/fluent/checkmark-circle-24-filled';
import dismiss from '@iconify-icons/fluent/dismiss-24-filled';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { LinkRow } from '@/components/LinkRow';
import { MeadowScene } from '@/components/MeadowScene';
import {
  Button,
  Icon,
  IconButton,
  Page,
  sizes,
  Skeleton,
  spacing,
  Text,
  useTheme,
} from '@/design-system';
import type { BillingProduct } from '@/services/account/billing';

import type { LegalDocument } from '../About/LegalScreen';
import { ProductOption } from './ProductOption';
import { PurchaseNoticeBanner } from './PurchaseFeedback';
import type { PurchaseNotice } from './useBilling';

/** Below this window height the benefits and links follow the tiers, which then need no scrolling. */
const MIN_TALL_WINDOW_HEIGHT = 740;

interface PaywallOfferProps {
  /** Undefined while the store is being asked. */
  products: BillingProduct[] | undefined;
  isTrialEligible: boolean;
  notice: PurchaseNotice | undefined;
  onClose: () => void;
  onPurchase: (productId: string) => void;
  onRestore: () => void;
  onOpenDocument: (document: LegalDocument) => void;
}

export function PaywallOffer({
  products,
  isTrialEligible,
  notice,
  onClose,
  onPurchase,
  onRestore,
  onOpenDocument,
}: PaywallOfferProps): ReactNode {
  const { t } = useTranslation();
  const isTall = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT;
  const [selectedId, setSelectedId] = useState<string>();
  const selected = products?.find(({ id }) => id === selectedId) ?? products?.[0];

  const links = (
    <LinkRow
      links={[
        { label: t('subscription.restore'), onPress: onRestore },
        { label: t('legal.terms.link'), onPress: () => onOpenDocument('terms') },
        { label: t('legal.privacy.link'), onPress: () => onOpenDocument('privacy') },
      ]}
    />
  );

  return (
    <Page
      footer={
        <>
          {notice && <PurchaseNoticeBanner notice={notice} />}
          <View>
            {selected ? (
              <PurchaseButton
                product={selected}
                isTrialEligible={isTrialEligible}
                onPurchase={onPurchase}
              />
            ) : (
              <Skeleton height={sizes.button} />
            )}
            {isTall && links}
          </View>
        </>
      }
    >
      <MeadowScene heightShare={isTall ? 0.25 : 0.18}>
        <IconButton icon={dismiss} label={t('common.close')} onPress={onClose} />
      </MeadowScene>
      <Text variant={isTall ? 'pageTitle' : 'heading'} role="heading">
        {t('subscription.paywall.title')}
      </Text>
      {isTall && <Benefits />}
      {products ? (
        <View role="radiogroup" aria-label={t('subscription.paywall.plans')} style={styles.list}>
          {products.map((product) => (
            <ProductOption
              key={product.id}
              product={product}
              isSelected={product === selected}
              onSelect={() => setSelectedId(product.id)}
            />
          ))}
        </View>
      ) : (
        <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.list}>
          <Skeleton height={sizes.listRow} />
          <Skeleton height={sizes.button} />
        </View>
      )}
      {!isTall && <Benefits />}
      {!isTall && links}
    </Page>
  );
}

function PurchaseButton({
  product,
  isTrialEligible,
  onPurchase,
}: Pick<PaywallOfferProps, 'isTrialEligible' | 'onPurchase'> & {
  product: BillingProduct;
}): ReactNode {
  const { t } = useTranslation();
  const dayCount = isTrialEligible ? product.trialDayCount : null;
  const price = t(`subscription.prices.${product.period}`, { price: product.price });
  return (
    <View style={styles.list}>
      <Button
        label={
          dayCount
            ? t('subscription.paywall.startTrial', { dayCount })
            : t('subscription.paywall.subscribe')
        }
        onPress={() => onPurchase(product.id)}
      />
      <Text variant="secondary" color="textSecondary" align="center" maxFontSizeMultiplier={1.15}>
        {t(dayCount ? 'subscription.paywall.trialTerms' : 'subscription.paywall.renewalTerms', {
          price,
        })}
      </Text>
    </View>
  );
}

export function Benefits(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.list}>
      {(['lessons', 'stories', 'photos'] as const).map((benefit) => (
        <View key={benefit} style={styles.benefit}>
          <Icon source={checkmarkCircle} color={colors.successText} />
          <Text style={styles.benefitText}>{t(`subscription.benefits.${benefit}`)}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  benefitText: { flex: 1 },
});
