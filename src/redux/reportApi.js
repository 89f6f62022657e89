import {createApi} from '@reduxjs/toolkit/query/react';
import {getErrorCode} from '../services/api/ApiError';
import {sendWorkspaceRequest} from './thunks/apiRequests';

const REPORT_TAGS = ['Report'];
const PAGE_SIZE = 100;

async function sendReportRequest(request, {dispatch}) {
  try {
    return {data: await dispatch(sendWorkspaceRequest(request))};
  } catch (error) {
    return {error: {code: getErrorCode(error)}};
  }
}

function definePagedQuery(builder, path) {
  return builder.infiniteQuery({
    infiniteQueryOptions: {initialPageParam: '', getNextPageParam: page => page.nextCursor},
    query: ({queryArg: filters, pageParam: cursor}) => ({
      path,
      params: {...filters, cursor, limit: PAGE_SIZE},
    }),
    providesTags: REPORT_TAGS,
  });
}

/** The compiler's reports. They hold other people's scores, so they are kept only while a screen shows them. */
export const reportApi = createApi({
  reducerPath: 'reports',
  baseQuery: sendReportRequest,
  tagTypes: REPORT_TAGS,
  keepUnusedDataFor: 0,
  endpoints: builder => ({
    getSummary: builder.query({query: params => ({path: '/summary', params}), providesTags: REPORT_TAGS}),
    getEvaluators: builder.query({
      query: params => ({path: '/evaluators', params}),
      providesTags: REPORT_TAGS,
    }),
    getPersonResults: definePagedQuery(builder, '/person-results'),
    getUnevaluatedPeople: definePagedQuery(builder, '/unevaluated-people'),
    getPersonEvaluations: builder.query({
      query: ({personId, ...params}) => ({path: `/person-results/${personId}`, params}),
      providesTags: REPORT_TAGS,
    }),
  }),
});

export const {
  useGetSummaryQuery,
  useGetEvaluatorsQuery,
  useGetPersonResultsInfiniteQuery,
  useGetUnevaluatedPeopleInfiniteQuery,
  useGetPersonEvaluationsQuery,
} = reportApi;

export function refreshReports() {
  return reportApi.util.invalidateTags(REPORT_TAGS);
}
