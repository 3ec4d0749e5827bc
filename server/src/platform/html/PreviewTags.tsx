import type {ReactElement} from 'react';

/** What a chat app shows for a link to the page. Its addresses are absolute. */
export interface PreviewCard {
    title: string;
    description: string;
    image: {url: string; width?: number; height?: number};
    url?: string;
}

export function PreviewTags({title, description, image, url}: PreviewCard): ReactElement {
    return (
        <>
            <meta name="description" content={description} />
            <meta property="og:type" content="website" />
            <meta property="og:site_name" content="Sevenish" />
            <meta property="og:title" content={title} />
            <meta property="og:description" content={description} />
            {url && <meta property="og:url" content={url} />}
            <meta property="og:image" content={image.url} />
            {image.width && <meta property="og:image:width" content={String(image.width)} />}
            {image.height && <meta property="og:image:height" content={String(image.height)} />}
            <meta name="twitter:card" content="summary_large_image" />
        </>
    );
}
