import axios, { type AxiosAdapter } from 'axios';

/** Records the writes that the server commits, including those whose response a phone never gets. */
export class WriteLog {
  private readonly requests: Promise<unknown>[] = [];
  /** An idempotent replay returns the first response, so it has the same key. */
  private readonly commitsByVersion = new Map();

  readonly serverAdapter: AxiosAdapter = config => {
    // Without its signal, the request of a killed app still reaches the server.
    const request = axios
      .getAdapter('fetch')({ ...config, signal: undefined })
      .then(response => {
        if (config.headers.has('Idempotency-Key')) {
          const record = JSON.parse(response.data);
          const version = `${record.updatedAt ?? record.createdAt} ${record.id}`;
          this.commitsByVersion.set(version, { body: JSON.parse(config.data), record });
        }
        return response;
      });
    this.requests.push(request);
    return request;
  };

  waitForRequests() {
    return Promise.allSettled(this.requests);
  }

  /** Returns the count of commits that wrote `value` to some field. */
  countCommits(value: string) {
    const commits = [...this.commitsByVersion.values()];
    return commits.filter(({ body }) => Object.values(body).includes(value)).length;
  }

  /** Returns the record after each of its commits, oldest first. */
  listVersions(recordId: string) {
    return [...this.commitsByVersion.keys()]
      .sort()
      .map(version => this.commitsByVersion.get(version).record)
      .filter(record => record.id === recordId);
  }
}
