import type { ReactElement } from 'react';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { SEARCH_STRINGS } from '../../strings/searchStrings';
import type { AppScreenProps } from '../AppRouteParams';
import { SearchPanel } from './SearchPanel';

export function SearchScreen({ route }: AppScreenProps<'Search'>): ReactElement {
  return (
    <ScreenFrame>
      <ScreenHeader title={SEARCH_STRINGS.title} />
      <SearchPanel folderId={route.params.folderId} initialKeywordIds={route.params.keywordIds} />
    </ScreenFrame>
  );
}
