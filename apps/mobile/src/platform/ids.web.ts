// Plain HTTP has no `crypto.randomUUID`.
export { v4 as newId } from 'uuid';
