import concurrently from 'concurrently';
import { parseArgs } from 'node:util';

const { values: options } = parseArgs({
  allowNegative: true,
  options: {
    host: { type: 'boolean', default: false },
    metro: { type: 'boolean', default: true },
  },
});

const commands = [
  {
    name: 'server',
    prefixColor: 'green',
    command: `poetry -C server run python -m dev${options.host ? ' --host' : ''}`,
  },
  {
    name: 'web',
    prefixColor: 'cyan',
    command: 'vite --config dev/web/vite.config.mts --clearScreen false',
  },
];
if (options.metro) {
  commands.push({
    name: 'metro',
    prefixColor: 'yellow',
    command: `react-native start --no-interactive --host ${options.host ? '0.0.0.0' : '127.0.0.1'}`,
  });
}

// Each failed command has already printed its own error.
concurrently(commands, {
  killOthersOn: ['failure', 'success'],
  padPrefix: true,
}).result.catch(() => {
  process.exitCode = 1;
});
