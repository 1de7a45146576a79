// In a browser a modal screen neither holds focus nor closes on Escape.
export { Dialog as Sheet } from "./Panel";
