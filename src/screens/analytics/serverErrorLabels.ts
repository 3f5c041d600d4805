type ServerErrorLabel = { title: string; advice: string };

// prettier-ignore
const SERVER_ERROR_LABELS: Record<number, ServerErrorLabel> = {
  500: { title: 'Your site hit an error', advice: 'Check the logs of your app or Worker.' },
  502: { title: 'Your app isn’t answering', advice: 'Check that it’s running behind your web server or tunnel.' },
  503: { title: 'Server unavailable', advice: 'It may be overloaded or in maintenance.' },
  504: { title: 'Your app timed out', advice: 'Look for a slow database or upstream service.' },
  520: { title: 'Empty or broken answer', advice: 'Your server may have crashed. Check its logs.' },
  521: { title: 'Server refuses to connect', advice: 'It’s stopped, or it blocks Cloudflare.' },
  522: { title: 'Server doesn’t answer', advice: 'It’s overloaded or offline, or a firewall drops Cloudflare’s requests.' },
  523: { title: 'Server can’t be reached', advice: 'Check the address in your DNS records.' },
  524: { title: 'Server is too slow', advice: 'It connected, but didn’t answer in time.' },
  525: { title: 'SSL handshake failed', advice: 'Check your server’s certificate and that it serves HTTPS.' },
  526: { title: 'Invalid server certificate', advice: 'It’s expired, self-signed or for another name.' },
  530: { title: 'Server can’t be found', advice: 'Check your DNS record’s target, or that your tunnel is running.' },
};

const DEFAULT_LABEL: ServerErrorLabel = {
  title: 'Server error',
  advice: 'Check your server’s logs.',
};

export function getServerErrorLabel(status: number): ServerErrorLabel {
  return SERVER_ERROR_LABELS[status] ?? DEFAULT_LABEL;
}
