import type { Tier } from '@fba/core/api/fields';
import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type Tabs = Record<
  'MyTeam' | 'Creator' | 'Drafts' | 'Players' | 'Insights' | 'Settings',
  undefined
>;

export type Screens = {
  Welcome: { token?: string } | undefined;
  Onboarding: undefined;
  Home: NavigatorScreenParams<Tabs> | undefined;
  Record: { roundId: string };
  /** With `recording`, the id of the round being recorded; without, it picks for the Creator. */
  Picker: { index: number; recording?: string };
  Optimizer: undefined;
  GameDay: undefined;
  GameDayPlan: undefined;
  Draft: { id: string };
  CompareDrafts: { roundId: string };
  Player: { id: string };
  Coach: { id: string };
  Team: { id: string };
  ComparePlayers: { id: string };
  TrackRecord: undefined;
  Paywall: { needs?: Tier } | undefined;
  Unsent: undefined;
};

export type ScreenProps<Name extends keyof Screens> = NativeStackScreenProps<Screens, Name>;
export type Navigator = NativeStackNavigationProp<Screens>;

export const useNavigator = (): Navigator => useNavigation<Navigator>();

export const showTab = (navigator: Pick<Navigator, 'navigate'>, screen: keyof Tabs): void =>
  navigator.navigate('Home', { screen }, { pop: true });

/** A screen that a link opened may have nothing behind it. */
export const goBack = (navigator: Pick<Navigator, 'canGoBack' | 'goBack' | 'replace'>): void =>
  navigator.canGoBack() ? navigator.goBack() : navigator.replace('Home');
