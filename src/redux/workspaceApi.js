import {createApi} from '@reduxjs/toolkit/query/react';
import {getErrorCode} from '../services/api/ApiError';
import {refreshAccount} from './thunks/accountThunks';
import {sendWorkspaceRequest} from './thunks/apiRequests';

const TAGS = ['Workspace'];
const PAGE_SIZE = 100;

function createQueryResult(promise) {
  return promise.then(
    data => ({data}),
    error => ({error: {code: getErrorCode(error)}}),
  );
}

function definePagedQuery(builder, path) {
  return builder.infiniteQuery({
    infiniteQueryOptions: {initialPageParam: '', getNextPageParam: page => page.nextCursor},
    query: ({queryArg: filters, pageParam: cursor}) => ({
      path,
      params: {...filters, cursor, limit: PAGE_SIZE},
    }),
    providesTags: TAGS,
  });
}

/** Server data that the phone does not store. It includes other people's scores, so it is kept only while shown. */
export const workspaceApi = createApi({
  reducerPath: 'queryCache',
  baseQuery: (request, {dispatch}) => createQueryResult(dispatch(sendWorkspaceRequest(request))),
  tagTypes: TAGS,
  keepUnusedDataFor: 0,
  endpoints: builder => ({
    getWorkspaces: builder.query({
      queryFn: (_argument, {dispatch}) => createQueryResult(dispatch(refreshAccount())),
      providesTags: TAGS,
    }),
    getMembers: builder.query({
      query: () => ({path: '/members', responseKey: 'members'}),
      providesTags: TAGS,
    }),
    getSummary: builder.query({query: params => ({path: '/summary', params}), providesTags: TAGS}),
    getEvaluators: builder.query({
      query: params => ({path: '/evaluators', params}),
      providesTags: TAGS,
    }),
    getPersonResults: definePagedQuery(builder, '/person-results'),
    getUnevaluatedPeople: definePagedQuery(builder, '/unevaluated-people'),
    getPersonEvaluations: builder.query({
      query: ({personId, ...params}) => ({path: `/person-results/${personId}`, params}),
      providesTags: TAGS,
    }),
  }),
});

export const {
  useGetWorkspacesQuery,
  useGetMembersQuery,
  useGetSummaryQuery,
  useGetEvaluatorsQuery,
  useGetPersonResultsInfiniteQuery,
  useGetUnevaluatedPeopleInfiniteQuery,
  useGetPersonEvaluationsQuery,
} = workspaceApi;

export function refetchQueries() {
  return workspaceApi.util.invalidateTags(TAGS);
}
