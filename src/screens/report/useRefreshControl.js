import {RefreshControl} from 'react-native';
import {useDispatch} from 'react-redux';
import {useState} from 'react';
import {useTheme} from '../../hooks/useTheme';
import {refreshReports, reportApi} from '../../redux/reportApi';

/** Returns the pull-to-refresh control of a report's list. */
export function useRefreshControl() {
  const dispatch = useDispatch();
  const {colors} = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    dispatch(refreshReports());
    await Promise.all(dispatch(reportApi.util.getRunningQueriesThunk()));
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
