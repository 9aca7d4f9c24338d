import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

// A device with no vibration motor rejects, and nobody needs to hear of it.
const impact = (style) => () => {
  impactAsync(style).catch(() => {});
};

export const haptics = {
  choice: impact(ImpactFeedbackStyle.Light),
  action: impact(ImpactFeedbackStyle.Medium),
};
