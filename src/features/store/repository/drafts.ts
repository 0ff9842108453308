export { UnsavedForms as Drafts } from './unsavedForms';
