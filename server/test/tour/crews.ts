import type {Tour} from '.';

export async function runCrew({call, ben}: Tour) {
    const {id} = await call('createCrew', {name: 'Friday crew', friendIds: [ben.id]});
    await call('listCrews');
    await call('getCrew', {id});
    await call('setCrewNeeds', {id, amenities: ['vegan']});
    await call('renameCrew', {id, name: 'Supper club'});
    await call('removeCrewMember', {id, userId: ben.id});
    await call('addCrewMembers', {id, friendIds: [ben.id]});
    await call('leaveCrew', {id});
}
