import {RefreshControl} from 'react-native';
import {useDispatch} from 'react-redux';
import {useState} from 'react';
import {useTheme} from '../../hooks/useTheme';
import {refetchQueries, workspaceApi} from '../../redux/workspaceApi';

/** Returns the pull-to-refresh control of a report's list. */
export function useRefreshControl() {
  const dispatch = useDispatch();
  const {colors} = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    dispatch(refetchQueries());
    await Promise.all(dispatch(workspaceApi.util.getRunningQueriesThunk()));
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.primaryText}
      colors={[colors.primary]}
    />
  );
}
