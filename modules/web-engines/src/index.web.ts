export { codeEngine } from "./code/codeEngine.web";
export { faceEngine } from "./face/faceEngine.web";
export { labelEngine } from "./label/labelEngine.web";
export { textEngine } from "./text/textEngine.web";
