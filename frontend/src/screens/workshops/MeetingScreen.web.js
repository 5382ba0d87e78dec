// Meeting services refuse to be shown in a frame, so a browser joins from the workshop in a new tab.
export { default } from './WorkshopScreen';
