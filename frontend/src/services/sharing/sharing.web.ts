import { browser } from '../device/browser';
import { copyForFacebook, facebookShareUrl } from './facebook';
import { IMAGE_NAME, IMAGE_TYPE, type ShareResult, type Outgoing, type Sharing } from './types';

function follow(attributes: Partial<HTMLAnchorElement>): void {
  Object.assign(document.createElement('a'), { rel: 'noreferrer' }, attributes).click();
}

function linkFor({ channel, recipients, subject, text, link }: Outgoing): Partial<HTMLAnchorElement> {
  const words = encodeURIComponent(text);
  switch (channel) {
    case 'sms':
      // iOS reads only the first number of a plain link.
      if (browser?.system === 'ios' && recipients.length > 1)
        return { href: `sms://open?addresses=${recipients.join(',')}&body=${words}` };
      return { href: `sms:${recipients.join(',')}?body=${words}` };
    case 'email': {
      const to = recipients.map((address) => encodeURIComponent(address).replace('%40', '@')).join(',');
      return { href: `mailto:${to}?subject=${encodeURIComponent(subject)}&body=${words.replaceAll('%0A', '%0D%0A')}` };
    }
    case 'twitter':
      return { href: `https://x.com/intent/tweet?text=${words}`, target: '_blank' };
    case 'facebook':
      return { href: link ? facebookShareUrl(link) : 'https://www.facebook.com/', target: '_blank' };
  }
}

/** Null when this browser has no share sheet, or refuses to open it. */
async function openShareSheet({ subject, text, image }: Outgoing): Promise<ShareResult | null> {
  if (!('canShare' in navigator)) return null;
  try {
    const files = image ? [new File([await (await fetch(image)).blob()], IMAGE_NAME, { type: IMAGE_TYPE })] : [];
    const imageAttached = files.length > 0 && navigator.canShare({ files });
    await navigator.share({ title: subject, text, ...(imageAttached && { files }) });
    return { outcome: 'shared', imageAttached };
  } catch (error) {
    const dismissed = error instanceof DOMException && error.name === 'AbortError';
    return dismissed ? { outcome: 'cancelled', imageAttached: false } : null;
  }
}

export const sharing: Sharing = {
  keepImage: (uri) => Promise.resolve(uri),
  discardImage: () => Promise.resolve(),

  share: async (message) => {
    const copied = await copyForFacebook(message);
    // A share sheet cannot be given recipients, and a link can.
    const shared = message.recipients.length === 0 ? await openShareSheet(message) : null;
    if (!shared) follow(linkFor(message));
    return { outcome: 'opened', imageAttached: false, ...shared, copied };
  },

  offerImage: (uri) => Promise.resolve(follow({ href: uri, download: IMAGE_NAME })),
  offerImageLabel: 'Save map image',
};
