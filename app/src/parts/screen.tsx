import { Fragment, useState, type ReactElement, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  RefreshControl,
  ScrollView,
  View,
  type RefreshControlProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRuntime } from '../data/runtime-context';
import { goBack, useNavigator } from '../navigation/routes';
import { IconButton } from '../ui/button';
import { Deferred } from '../ui/deferred';
import { ChevronLeft } from '../ui/icons';
import { Column, Row } from '../ui/layout';
import { Text } from '../ui/text';
import { space, themedStyles, useTheme } from '../ui/theme';
import { StatusNotices } from './status-notices';

const useStyles = themedStyles((theme) => ({
  screen: { flex: 1, backgroundColor: theme.ground },
  header: {
    minHeight: 60,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    rowGap: 0,
    alignContent: 'center',
  },
  tabTitles: { flexGrow: 1, maxWidth: '100%' },
  titles: { flex: 1 },
  back: { marginLeft: -space.md, marginRight: -space.sm },
  content: { paddingHorizontal: space.lg, paddingBottom: space.lg, gap: space.sm },
  fixed: { flex: 1, paddingHorizontal: space.lg, gap: space.sm },
  footer: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderColor: theme.line,
  },
}));

export function usePullToRefresh(): ReactElement<RefreshControlProps> {
  const { refresh } = useRuntime();
  const theme = useTheme();
  const [refreshing, setRefreshing] = useState(false);
  const onRefresh = (): void => {
    setRefreshing(true);
    void refresh().finally(() => setRefreshing(false));
  };
  return <RefreshControl refreshing={refreshing} onRefresh={onRefresh} tintColor={theme.quiet} />;
}

interface Props {
  title: string;
  subtitle?: string;
  /** A tab has no way back, and the tab bar under it. */
  tab?: boolean;
  emblem?: ReactNode;
  aside?: ReactNode;
  /** Stays in reach of the thumb while the rest scrolls. */
  footer?: ReactNode;
  /** For a screen whose own list does the scrolling. */
  fixed?: boolean;
  children: ReactNode;
}

export function Screen({
  title,
  subtitle,
  tab,
  emblem,
  aside,
  footer,
  fixed,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const navigator = useNavigator();
  const { top, bottom } = useSafeAreaInsets();
  const refreshControl = usePullToRefresh();
  // Deferring the content starts a pushed screen's transition sooner, and lets a tap interrupt the
  // render of a tab that is preloading.
  const [isMountedAsActiveTab] = useState(() => tab && navigator.isFocused());
  const Content = isMountedAsActiveTab ? Fragment : Deferred;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.screen, { paddingTop: top, paddingBottom: tab ? 0 : bottom }]}>
        <Row wrap={tab} style={styles.header}>
          {!tab && (
            <View style={styles.back}>
              <IconButton
                label="Back"
                icon={ChevronLeft}
                tone="text"
                onPress={() => goBack(navigator)}
              />
            </View>
          )}
          {emblem}
          <Column style={tab ? styles.tabTitles : styles.titles}>
            <Text kind={tab ? 'title' : 'figure'} compact role="heading" aria-level={1}>
              {title}
            </Text>
            {subtitle !== undefined && (
              <Text kind="note" compact>
                {subtitle}
              </Text>
            )}
          </Column>
          {aside}
        </Row>
        <Content>
          {fixed ? (
            <View style={styles.fixed}>
              {tab && <StatusNotices />}
              {children}
            </View>
          ) : (
            <ScrollView
              tabIndex={0}
              refreshControl={refreshControl}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              <StatusNotices />
              {children}
            </ScrollView>
          )}
          {footer && (
            <Column gap="sm" style={styles.footer}>
              {footer}
            </Column>
          )}
        </Content>
      </View>
    </KeyboardAvoidingView>
  );
}
