const LINE_HEIGHT = 40;
const LINE_PITCH = 90;

function createRecognition(text) {
  const blocks = text
    .split('\n')
    .filter(Boolean)
    .map((lineText, index) => {
      const frame = { left: 100, top: 100 + index * LINE_PITCH, width: 1200, height: LINE_HEIGHT };
      return { text: lineText, frame, lines: [{ text: lineText, frame, elements: [] }] };
    });
  return { text, blocks };
}

/** Recognizes the page that a test sets, in the photos that the fake photo store encodes. */
export function createFakeTextRecognizer() {
  let page = { text: '', rotationDegrees: 0 };
  let resumption = null;

  return {
    /** The text is legible only once the photo is turned by `rotationDegrees`. */
    setPage(text, rotationDegrees = 0) {
      page = { text, rotationDegrees };
    },
    /** Holds back every result until the returned function is called. */
    pause() {
      let resume;
      resumption = new Promise((resolve) => {
        resume = resolve;
      });
      return resume;
    },
    async recognize(uri) {
      await resumption;
      return createRecognition(uri.endsWith(`rotation-${page.rotationDegrees}`) ? page.text : '');
    },
  };
}
