import { v4 as createUuid } from 'uuid';

export function createContactRecord(fields) {
  return {
    type: 'contact',
    id: createUuid(),
    data: { name: 'Maya', phone: '+12025550143', ...fields },
  };
}
