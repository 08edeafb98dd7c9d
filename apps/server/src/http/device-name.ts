import Bowser from 'bowser';

/** "Firefox · Windows". The phone app sends its system's own user agent, which names no browser. */
export function deviceNameOf(userAgent = ''): string | null {
  const agent = userAgent.slice(0, 300);
  if (agent.includes(' CFNetwork/')) return 'Timekeeping · iOS';
  if (agent.startsWith('okhttp/')) return 'Timekeeping · Android';
  if (!agent.startsWith('Mozilla/')) return /^[\w.-]{1,40}/.exec(agent)?.[0] ?? null;
  const { browser, os } = Bowser.parse(agent);
  return [browser.name, os.name].filter(Boolean).join(' · ').slice(0, 60) || null;
}
