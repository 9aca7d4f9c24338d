/**
 * @typedef {object} AdService
 * @property {() => Promise<void>} showInterstitial
 * @property {() => Promise<{ rewarded: boolean }>} showRewarded True only on a confirmed reward.
 * @property {boolean} [isStandIn] Makes the screens say that no real ad is shown.
 */

/**
 * Shows nothing and answers at once.
 * @param {{ rewarded?: boolean }} [outcome]
 * @returns {AdService}
 */
export function createLocalAds({ rewarded = true } = {}) {
  return {
    isStandIn: true,
    showInterstitial: async () => {},
    showRewarded: async () => ({ rewarded }),
  };
}
