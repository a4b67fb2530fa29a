/** Makes the calls of a fake fail on demand. `operation` names them in the error message. */
export function createFailureSwitch(operation) {
  let isFailing = false;

  return {
    setFailing(value) {
      isFailing = value;
    },
    throwIfFailing() {
      if (isFailing) {
        throw new Error(`Simulated failure of ${operation}`);
      }
    },
  };
}
