import type { ReactElement } from 'react';
import { showTab, useNavigator } from '../navigation/routes';
import { Search } from '../ui/icons';
import { Empty } from '../ui/states';
import { Screen } from './screen';

/** Where a link leads to something that is no longer there. */
export function Missing({ what }: { what: string }): ReactElement {
  const navigator = useNavigator();
  return (
    <Screen title="Not found">
      <Empty
        icon={Search}
        title={`No such ${what}`}
        message="The link may be from another season, or lead to something that was deleted."
        action={{ label: 'Go to My Team', onPress: () => showTab(navigator, 'MyTeam') }}
      />
    </Screen>
  );
}
