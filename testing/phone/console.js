const { format } = require('node:util');

// On a phone a warning covers the tab bar in development, and is often a fault in a release. So it fails the test.
const printed = [];
for (const level of ['log', 'info', 'warn', 'error']) {
  console[level] = (...parts) => printed.push(`console.${level}: ${format(...parts)}`);
}

function failOnOutput() {
  if (printed.length > 0) throw new Error(printed.splice(0).join('\n\n'));
}

afterEach(failOnOutput);
afterAll(failOnOutput);
