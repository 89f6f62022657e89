import axios, {AxiosError, HttpStatusCode} from 'axios';
import {ApiError} from './ApiError';

const REQUEST_TIMEOUT_MS = 15000;

function isJsonObject(value) {
  return typeof value === 'object' && value !== null;
}

/** A captive portal answers 200 to any request, so the status alone does not prove success. */
function isSuccessResponse({method, responseKey}, {status, data}) {
  if (method !== 'GET' && !responseKey) {
    return status === HttpStatusCode.NoContent;
  }
  const hasSuccessStatus = status === HttpStatusCode.Ok || status === HttpStatusCode.Created;
  return hasSuccessStatus && isJsonObject(data) && (!responseKey || responseKey in data);
}

function getResponseErrorCode({status, data}) {
  if (status >= HttpStatusCode.InternalServerError) {
    return 'unavailable';
  }
  if (status === HttpStatusCode.TooManyRequests) {
    return 'rate_limited';
  }
  const isApiError = status >= HttpStatusCode.BadRequest && typeof data?.error?.code === 'string';
  return isApiError ? data.error.code : 'network_error';
}

export function createApiClient({apiUrl}) {
  const httpClient = axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: {clarifyTimeoutError: true},
    validateStatus: null,
  });
  let sessionToken = null;

  async function fetchResponse({method, path, params, body}) {
    const headers = sessionToken ? {Authorization: `Bearer ${sessionToken}`} : {};
    try {
      return await httpClient.request({method, url: path, params, data: body, headers});
    } catch (error) {
      const code = error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'network_error';
      throw new ApiError(code, `${method} ${path} received no response: ${error.message}`);
    }
  }

  return {
    getToken: () => sessionToken,
    setToken(token) {
      sessionToken = token;
    },
    /**
     * Resolves to the response body, or rejects with an ApiError. `responseKey` names a field that the body must
     * have; a request other than GET that omits it expects status 204.
     */
    async sendRequest({method = 'GET', path, params, body, responseKey}) {
      const response = await fetchResponse({method, path, params, body});
      if (isSuccessResponse({method, responseKey}, response)) {
        return response.data;
      }
      throw new ApiError(getResponseErrorCode(response), `${method} ${path} returned ${response.status}`, {
        responseBody: response.data,
        retryAfterSeconds: Number(response.headers['retry-after']) || 0,
      });
    },
  };
}
