import { catalogue } from '../../src/data/catalogue';

export const routine = (id) => catalogue.routines.find((each) => each.id === id);
