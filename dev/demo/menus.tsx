import {startCase} from 'es-toolkit';
import {Router} from 'express';
import type {Context} from '../../server/src/platform/context';
import {Document, sendPage} from '../../server/src/platform/html/Page';
import {PREVIEW_PATH} from '../preview/api';
import {KITCHENS} from './kitchens';

const EXTRAS = {
    'To share': ['Pickles of the day', 'Greens from the market', 'Crispy potatoes'],
    Drinks: ['House lemonade', 'Iced tea', 'Ginger soda'],
};

export function demoMenuUrl({settings}: Context, placeId: string): string {
    return `${settings.PUBLIC_URL}${PREVIEW_PATH}/menus/${placeId}`;
}

function Course({title, dishes, fromPrice}: {title: string; dishes: string[]; fromPrice: number}) {
    return (
        <section>
            <h2>{title}</h2>
            {dishes.map((dish, at) => (
                <p key={dish}>
                    {dish} <span className="chip">{`$${fromPrice + at}`}</span>
                </p>
            ))}
        </section>
    );
}

/** Stands in for the restaurants' own websites. */
export function demoMenus({db}: Context): Router {
    return Router().get('/menus/:id', async (request, response, next) => {
        const place = await db('restaurants').whereRaw('id::text = ?', [request.params.id]).first();
        const kitchen = Object.values(KITCHENS).find(({cuisines}) => cuisines[0] === place?.cuisines[0]);
        if (!place || !kitchen) {
            return next();
        }
        sendPage(
            response,
            <Document title={`${place.name} menu`}>
                <main className="column">
                    <h1>{place.name}</h1>
                    <p className="hint">{place.address}</p>
                    <Course
                        title="From the kitchen"
                        dishes={kitchen.dishes.map(startCase)}
                        fromPrice={4 + 5 * (place.priceLevel ?? 0)}
                    />
                    {Object.entries(EXTRAS).map(([title, dishes]) => (
                        <Course key={title} title={title} dishes={dishes} fromPrice={2 + (place.priceLevel ?? 0)} />
                    ))}
                </main>
            </Document>,
        );
    });
}
