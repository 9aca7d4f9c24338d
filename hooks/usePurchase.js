import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../context/ServicesContext';
import { showToast } from '../services/toast';
import { useExclusive } from './useExclusive';
import { useStored } from './useStored';

export const isSupporter = (purchase) => purchase.entitlement?.isSupporter === true;

export const useIsSupporter = () => isSupporter(useStored('purchase')[0]);

/** At launch, settles a pending purchase and notices a refund. No answer changes nothing. */
export function useEntitlementCheck() {
  const { billing, store } = useServices();
  useEffect(() => {
    const atLaunch = store.get('purchase');
    if (!atLaunch.entitlement && !atLaunch.isPending) return;
    billing.currentEntitlement().then(
      (owned) => {
        const isOvertaken = store.get('purchase') !== atLaunch;
        if (isOvertaken || Boolean(owned) === Boolean(atLaunch.entitlement)) return;
        store.set('purchase', { entitlement: owned, isPending: false });
      },
      () => {},
    );
  }, [billing, store]);
}

/** The one-time purchase. Each action ends in a toast, and resolves to whether it unlocked. */
export function usePurchase() {
  const { t } = useTranslation();
  const { billing } = useServices();
  const [purchase, setPurchase] = useStored('purchase');
  const [isBusy, run] = useExclusive();
  const { data: price } = useQuery({ queryKey: ['price'], queryFn: () => billing.getPrice() });

  const attempt = (obtain, failure) => () =>
    run(async () => {
      try {
        const entitlement = await obtain();
        if (!entitlement) return false;
        setPurchase({ entitlement, isPending: false });
        showToast(t('purchase.thanks'));
        return true;
      } catch {
        showToast(failure);
        return false;
      }
    });

  async function buy() {
    const outcome = await billing.buy();
    if (outcome === 'failed') throw new Error('The purchase failed');
    // Until the store hands over the entitlement, the launch check must keep asking for it.
    setPurchase((current) => ({ ...current, isPending: true }));
    const entitlement =
      outcome === 'purchased' && (await billing.currentEntitlement().catch(() => null));
    if (!entitlement) showToast(t('purchase.pendingHelp'));
    return entitlement;
  }

  async function restore() {
    const entitlement = await billing.restore();
    if (!entitlement) showToast(t('purchase.nothingToRestore'));
    return entitlement;
  }

  return {
    isSupporter: isSupporter(purchase),
    isPending: purchase.isPending,
    isBusy,
    buyLabel: price ? t('purchase.buyFor', { price }) : t('purchase.buy'),
    buy: attempt(buy, t('purchase.failed')),
    restore: attempt(restore, t('purchase.unreachable')),
    redeem: attempt(() => billing.redeemOffer(), t('purchase.unreachable')),
  };
}
