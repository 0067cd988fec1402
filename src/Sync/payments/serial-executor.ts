type SerialExecutor = <Result>(operation: () => Promise<Result>) => Promise<Result>;

/** Returns a function that starts each operation after the previous one has settled. */
export function createSerialExecutor(): SerialExecutor {
  let previous: Promise<unknown> = Promise.resolve();
  return operation => {
    const result = previous.then(operation, operation);
    previous = result;
    return result;
  };
}
