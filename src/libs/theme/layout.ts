export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radius = { small: 6, card: 12, dialog: 20, pill: 999 };

export const sizes = {
  touchTarget: 44,
  button: 50,
  header: 56,
  maxContentWidth: 640,
  maxMessageWidth: 340,
};

export const floatingShadow = '0 4px 20px rgba(0, 0, 0, 0.16)';
