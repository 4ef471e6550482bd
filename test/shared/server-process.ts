/** Resolves to the address that a `rideshare` server prints once it is listening. */
export function addressOf(child, explain = () => '') {
  return new Promise((resolve, reject) => {
    let printed = '';
    child.stdout.on('data', function look(text) {
      const [address] = /http:\/\/127\.0\.0\.1:\d+(?=\D)/.exec((printed += text)) ?? [];
      if (!address) return;
      // A server blocks if nothing reads what it prints.
      child.stdout.off('data', look).resume();
      resolve(address);
    });
    child.once('close', (code) => reject(new Error(`The server ended with ${code}. ${explain()}`)));
  });
}
