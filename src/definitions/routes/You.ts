export interface YouRoutes {
    'You/AddedPlaces': undefined;
    'You/EditName': undefined;
    'You/Edits': undefined;
    'You/Ratings': undefined;
    'You/Photos': undefined;
    'You/Profile': undefined;
    'You/Saved': undefined;
}
