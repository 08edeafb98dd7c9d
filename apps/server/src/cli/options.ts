import { InvalidArgumentError, Option } from 'commander';
import { DEFAULT_PORT } from '../default-address.ts';

function parsePort(text: string): number {
  if (!/^\d+$/.test(text) || Number(text) > 65_535) throw new InvalidArgumentError('Use a number from 0 to 65535.');
  return Number(text);
}

export const portOption = () =>
  new Option('--port <N>', 'the port to listen on').argParser(parsePort).default(DEFAULT_PORT);
export const dataOption = () => new Option('--data <DIR>', 'the data folder').default('./data');
