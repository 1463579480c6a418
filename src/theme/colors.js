const SHARED_COLORS = {
  onHeader: '#FFFFFF',
  onHeaderMuted: '#B5C8C5',
  accent: '#FFB81F',
  onAccent: '#1A1400',
  photoBackground: '#000000',
  scrim: 'rgba(0, 0, 0, 0.6)',
};

export const LIGHT_COLORS = {
  ...SHARED_COLORS,
  header: '#12302F',
  headerRaised: '#204543',
  background: '#F3F4F1',
  surface: '#FFFFFF',
  border: '#E0E4DF',
  text: '#15201F',
  textMuted: '#566361',
  link: '#17605B',
  neutral: '#47524F',
  neutralBackground: '#E9ECE8',
  success: '#156B43',
  successBackground: '#DFF3E7',
  warning: '#804A00',
  warningBackground: '#FFEFC9',
  danger: '#B3261E',
  dangerBackground: '#FDE6E4',
  info: '#1A569B',
  infoBackground: '#E2EDFB',
};

export const DARK_COLORS = {
  ...SHARED_COLORS,
  header: '#0F2423',
  headerRaised: '#1C3B39',
  background: '#0A1111',
  surface: '#151F1E',
  border: '#273433',
  text: '#EEF2F0',
  textMuted: '#9FAEAB',
  link: '#7FD1C7',
  neutral: '#B9C6C3',
  neutralBackground: '#243130',
  success: '#74D6A0',
  successBackground: '#12301F',
  warning: '#FFC95C',
  warningBackground: '#3A2B08',
  danger: '#FF9C94',
  dangerBackground: '#3D1613',
  info: '#94C2FA',
  infoBackground: '#13283F',
};

/** Each has a contrast of at least 4.5:1 with white initials. */
export const AVATAR_COLORS = ['#8B4A9E', '#1A6FA8', '#A8501A', '#2B7554', '#B03A5B', '#5059B8'];
