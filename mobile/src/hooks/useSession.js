import {useSelector} from 'react-redux';

/** @typedef {import('../api/generated/schema').components['schemas']} Schemas */

/** @returns {{member: Schemas['MemberResponse'], business: Schemas['BusinessResponse']}} */
export const useSession = () => useSelector(state => state.session);
