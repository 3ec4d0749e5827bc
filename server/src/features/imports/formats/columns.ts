import anyAscii from 'any-ascii';

/** The columns that are read, each with its usual headings in order of preference. */
const HEADINGS = {
    name: `dba dbaname doingbusinessas tradename tradingname restaurantname name businessname establishmentname facilityname
        placename venuename premisesname premisename storename restaurant establishment business venue place title nom nombre`,
    company: 'businessname restaurantname establishmentname facilityname',
    lat: 'lat latitude latitud breitengrad geolat locationlat locationlatitude businesslatitude geocodelatitude y ycoord ycoordinate',
    lng: `lng lon long longitude longitud langengrad geolng geolon locationlng locationlon locationlongitude
        businesslongitude geocodelongitude x xcoord xcoordinate`,
    position: `position coordinates latlng latlon latlong geolocation geopoint geopoint2d point thegeom geometry wkt
        georeference geocodedcolumn businesslocation location location1`,
    id: 'businessid restaurantid facilityid establishmentid placeid camis fhrsid id',
    address:
        'address streetaddress fulladdress businessaddress facilityaddress siteaddress addressline1 address1 addr addrfull adresse direccion',
    number: 'addrhousenumber housenumber streetnumber building',
    street: 'addrstreet street streetname',
    neighbourhood: 'neighbourhood neighborhood suburb addrsuburb',
    cuisine: 'cuisine cuisines cuisinedescription cuisinetype foodtype kuche cocina',
    kind: 'facilitytype businesstype establishmenttype type category categories kind',
    amenity: 'amenity',
    amenities: 'amenities features',
    price: 'price pricelevel pricerange pricetier pricing cost prix preis precio',
    hours: 'openinghours hours businesshours hoursofoperation openhours openingtimes',
    happyhour: 'happyhours happyhour happyhourtimes',
    phone: 'phone phonenumber telephone telephonenumber tel businessphone businessphonenumber contactphone contactnumber telefon telefono',
    website: 'website websiteurl webaddress homepage web businesswebsite contactwebsite siteweb sitioweb webseite',
    checked: 'checkdate lastchecked checkedon datechecked lastverified',
    status: 'status businessstatus facilitystatus operatingstatus permitstatus licensestatus licstatus',
    closed: 'permanentlyclosed isclosed closed',
    ended: 'closeddate dateclosed locationenddate businessenddate enddate',
    inspected: 'inspectiondate dateofinspection activitydate',
    result: 'inspectionresult results result',
};

export type Column = keyof typeof HEADINGS;
export const COLUMNS = Object.keys(HEADINGS) as Column[];

/** The headings that the operator named with --column. */
export type ColumnNames = Partial<Record<Column, string>>;
export type ColumnIndexes = Partial<Record<Column, number>>;

function fold(heading: string): string {
    return anyAscii(heading)
        .toLowerCase()
        .replace(/[^a-z0-9]/g, '');
}

/** Where each column is, if these cells are the header. */
export function locateColumns(cells: string[], named: ColumnNames): ColumnIndexes {
    const exact = cells.map(fold);
    const withoutUnits = cells.map(cell => fold(cell.replace(/\(.*\)/, '')));
    const indexes: ColumnIndexes = {};
    for (const column of COLUMNS) {
        const heading = named[column];
        const found = heading
            ? [exact.indexOf(fold(heading))]
            : HEADINGS[column].split(/\s+/).map(usual => withoutUnits.indexOf(usual));
        const index = found.find(candidate => candidate >= 0);
        if (index !== undefined) {
            indexes[column] = index;
        }
    }
    return indexes;
}

/** What a header still lacks: the columns that every place needs, and those that the operator named. */
export function missingColumns(indexes: ColumnIndexes, named: ColumnNames): Column[] {
    const needed = ['name', ...('position' in indexes ? [] : ['lat', 'lng']), ...Object.keys(named)];
    return COLUMNS.filter(column => needed.includes(column) && !(column in indexes));
}
