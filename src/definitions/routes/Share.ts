export interface ShareRoutes {
    'Share/InviteCode': undefined;
    'Share/GuestCode': {planId: string};
}
