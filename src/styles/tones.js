// A tone is a token name. Tailwind finds only complete class names, so each one is written out.

export const TEXT_TONE_CLASSES = {
  foreground: 'text-foreground',
  mutedForeground: 'text-mutedForeground',
  accent: 'text-accent',
  onAccent: 'text-onAccent',
  success: 'text-success',
  warning: 'text-warning',
  danger: 'text-danger',
  info: 'text-info',
};

export const TINT_TONE_CLASSES = {
  mutedForeground: 'bg-control',
  accent: 'bg-accent/15',
  success: 'bg-success/15',
  warning: 'bg-warning/15',
  danger: 'bg-danger/10',
  info: 'bg-info/15',
};
