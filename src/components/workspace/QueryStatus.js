import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {LoadingState} from '../../components/feedback/LoadingState';
import {RequestErrorState} from '../../components/workspace/RequestErrorState';
import {refetchQueries} from '../../redux/workspaceApi';
import {selectIsSignedIn} from '../../redux/selectors/connectionSelectors';

/** Shown in place of the data of a workspaceApi `query` that is loading or has failed. */
export function QueryStatus({query}) {
  const dispatch = useDispatch();
  const hasSignedInAgain =
    useSelector(selectIsSignedIn) && query.isError && query.error.code === 'invalid_token';

  useEffect(() => {
    if (hasSignedInAgain) {
      dispatch(refetchQueries());
    }
  }, [dispatch, hasSignedInAgain]);

  if (query.isError && !query.isFetching) {
    return <RequestErrorState errorCode={query.error.code} onRetry={() => dispatch(refetchQueries())} />;
  }
  return <LoadingState />;
}

/** Returns the data of `query` for its current arguments, or undefined. A failed refresh hides the stale data. */
export function getQueryData(query) {
  return query.isError ? undefined : query.currentData;
}
