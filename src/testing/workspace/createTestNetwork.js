import axios, {AxiosError} from 'axios';
import {setImmediate as waitForNextTick} from 'node:timers/promises';

const transportsByApiUrl = new Map();

// Every axios instance that is created after this import reaches the routes in process, with no socket.
axios.defaults.adapter = config => transportsByApiUrl.get(config.baseURL)(config);

// A fault receives `forwardRequest`, which delivers the request to the server, and returns the response.

export function dropRequest() {
  throw new AxiosError('simulated connection failure', AxiosError.ERR_NETWORK);
}

export async function dropResponse(forwardRequest) {
  await forwardRequest();
  throw new AxiosError('simulated timeout', AxiosError.ETIMEDOUT);
}

export function respondWithLoginPage() {
  return {status: 200, headers: {'content-type': 'text/html'}, data: '<html>Log in to Wi-Fi</html>'};
}

export function createErrorFault(status, code, headers = {}) {
  return () => ({status, headers, data: JSON.stringify({error: {code, message: 'simulated error'}})});
}

/** Returns one phone's connection to `api`. `requests` lists the `{route, url, body}` of every attempt. */
export function createTestNetwork(api) {
  const apiUrl = `https://api-${transportsByApiUrl.size}.facetwise.example`;
  const requests = [];
  const faults = [];
  let openRequestCount = 0;

  function takeFault(route) {
    const index = faults.findIndex(({routePattern}) => routePattern.test(route));
    return index === -1 ? null : faults.splice(index, 1)[0].fault;
  }

  transportsByApiUrl.set(apiUrl, async config => {
    const method = config.method.toUpperCase();
    const url = axios.getUri({url: config.url, params: config.params});
    const route = `${method} ${config.url}`;
    requests.push({route, url, body: config.data && JSON.parse(config.data)});

    async function forwardRequest() {
      const response = await api.app.inject({
        method,
        url,
        headers: config.headers.toJSON(),
        payload: config.data,
      });
      return {status: response.statusCode, headers: response.headers, data: response.body};
    }

    openRequestCount += 1;
    try {
      const fault = takeFault(route);
      return await (fault ? fault(forwardRequest) : forwardRequest());
    } finally {
      openRequestCount -= 1;
    }
  });

  /** Applies `fault` to the next request whose `METHOD /path` matches `routePattern`. */
  function addFault(routePattern, fault) {
    faults.push({routePattern, fault});
  }

  return {
    apiUrl,
    requests,
    addFault,
    clearFaults: () => faults.splice(0),
    /** Resolves when the phone has no request in flight and nothing left to do before a timer fires. */
    async waitUntilIdle() {
      do {
        await waitForNextTick();
      } while (openRequestCount > 0);
    },
    listRequests: routePattern => requests.filter(({route}) => routePattern.test(route)),
    /** Resolves, once the server has answered the next matching request, to a function that delivers the answer. */
    holdResponse(routePattern) {
      return new Promise(resolve => {
        addFault(routePattern, async forwardRequest => {
          const response = await forwardRequest();
          await new Promise(resolve);
          return response;
        });
      });
    },
    /** Fails all later requests, and releases the recorded ones. */
    close: () => transportsByApiUrl.set(apiUrl, dropRequest),
  };
}
