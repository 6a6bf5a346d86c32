import type { ThemeId } from '@vitrine/domain';

export interface ThemeColors {
  background: string;
  surface: string;
  surfaceMuted: string;
  border: string;
  inputBorder: string;
  text: string;
  textSecondary: string;
  primary: string;
  onPrimary: string;
  accent: string;
  success: string;
  warning: string;
  danger: string;
  shelfTop: string;
  shelfEdge: string;
  scrim: string;
}

export interface Theme {
  id: ThemeId;
  name: string;
  isDark: boolean;
  colors: ThemeColors;
}

export const themes: Record<ThemeId, Theme> = {
  walnut: {
    id: 'walnut',
    name: 'Walnut',
    isDark: false,
    colors: {
      background: '#F7F2EA',
      surface: '#FFFDF9',
      surfaceMuted: '#EFE7DA',
      border: '#E5DBCB',
      inputBorder: '#988871',
      text: '#33291F',
      textSecondary: '#6B5E50',
      primary: '#74553A',
      onPrimary: '#FFFDF9',
      accent: '#A04B2C',
      success: '#356B45',
      warning: '#835A0C',
      danger: '#AB3830',
      shelfTop: '#D9B78C',
      shelfEdge: '#A87B50',
      scrim: '#24180E8C',
    },
  },
  blossom: {
    id: 'blossom',
    name: 'Blossom',
    isDark: false,
    colors: {
      background: '#FBEFF0',
      surface: '#FFFBFB',
      surfaceMuted: '#F6E1E4',
      border: '#EED5D9',
      inputBorder: '#A47D85',
      text: '#3B252C',
      textSecondary: '#755760',
      primary: '#9E3F5E',
      onPrimary: '#FFFFFF',
      accent: '#7B4F96',
      success: '#356B45',
      warning: '#835A0C',
      danger: '#AE322D',
      shelfTop: '#F0CBCB',
      shelfEdge: '#CF979E',
      scrim: '#2E141C8C',
    },
  },
  seaside: {
    id: 'seaside',
    name: 'Seaside',
    isDark: false,
    colors: {
      background: '#EAF4F2',
      surface: '#FBFEFD',
      surfaceMuted: '#DAEBE8',
      border: '#CADFDB',
      inputBorder: '#6F918F',
      text: '#1C3236',
      textSecondary: '#496467',
      primary: '#1D6A72',
      onPrimary: '#FFFFFF',
      accent: '#A4482B',
      success: '#2C6B44',
      warning: '#7E5808',
      danger: '#AB3830',
      shelfTop: '#E8D8B8',
      shelfEdge: '#BBA27A',
      scrim: '#0C22268C',
    },
  },
  frost: {
    id: 'frost',
    name: 'Frost',
    isDark: false,
    colors: {
      background: '#EEF1F8',
      surface: '#FCFDFF',
      surfaceMuted: '#E0E6F2',
      border: '#D3DAE9',
      inputBorder: '#7B87A1',
      text: '#222A3D',
      textSecondary: '#535E77',
      primary: '#44588F',
      onPrimary: '#FFFFFF',
      accent: '#79509A',
      success: '#2C6B4C',
      warning: '#7E5808',
      danger: '#AB343C',
      shelfTop: '#DCE3F0',
      shelfEdge: '#9FAECB',
      scrim: '#12182A8C',
    },
  },
  midnight: {
    id: 'midnight',
    name: 'Midnight',
    isDark: true,
    colors: {
      background: '#15161F',
      surface: '#1F212E',
      surfaceMuted: '#2A2C3C',
      border: '#35384A',
      inputBorder: '#767A93',
      text: '#F4EEE3',
      textSecondary: '#B0AEBB',
      primary: '#E0BC80',
      onPrimary: '#221A0E',
      accent: '#F0A08A',
      success: '#8ACBA0',
      warning: '#EBC46C',
      danger: '#F5958F',
      shelfTop: '#A07A55',
      shelfEdge: '#6B4C33',
      scrim: '#05050AB8',
    },
  },
};
