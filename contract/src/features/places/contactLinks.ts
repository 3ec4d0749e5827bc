interface Site {
    title: string;
    icon: 'web' | 'facebook' | 'instagram' | 'music-note' | 'at' | 'youtube';
}

const SITES = new Map<string, Site>([
    ['facebook.com', {title: 'Facebook', icon: 'facebook'}],
    ['instagram.com', {title: 'Instagram', icon: 'instagram'}],
    ['tiktok.com', {title: 'TikTok', icon: 'music-note'}],
    ['x.com', {title: 'X', icon: 'at'}],
    ['youtube.com', {title: 'YouTube', icon: 'youtube'}],
]);

/** The address is always shown too, so that people see where a link leads. */
export function describeLink(url: string): Site & {subtitle: string} {
    const subtitle = url.replace(/^https?:\/\/(www\.)?|\/$/gi, '');
    const [host = ''] = subtitle.toLowerCase().split(/[/?#]/);
    return {title: 'Website', icon: 'web', ...SITES.get(host), subtitle};
}

export function callLink(phone: string): string {
    return `tel:${phone.replace(/[^\d+]/g, '')}`;
}
