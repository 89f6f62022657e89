import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {LoadingState} from '../../components/feedback/LoadingState';
import {RequestErrorState} from '../../components/workspace/RequestErrorState';
import {refreshReports} from '../../redux/reportApi';
import {selectIsSignedIn} from '../../redux/selectors/connectionSelectors';

/** Shown in place of the data of a reportApi `query` that is loading or has failed. */
export function QueryStatus({query}) {
  const dispatch = useDispatch();
  const hasSignedInAgain =
    useSelector(selectIsSignedIn) && query.isError && query.error.code === 'invalid_token';

  useEffect(() => {
    if (hasSignedInAgain) {
      dispatch(refreshReports());
    }
  }, [dispatch, hasSignedInAgain]);

  if (query.isError && !query.isFetching) {
    return <RequestErrorState errorCode={query.error.code} onRetry={() => dispatch(refreshReports())} />;
  }
  return <LoadingState />;
}

/** Returns the data of `query` for its current arguments, or undefined. A failed refresh hides the stale data. */
export function getQueryData(query) {
  return query.isError ? undefined : query.currentData;
}
