import { setWasmUrl } from '@lottiefiles/dotlottie-react';
import wasmUrl from '@lottiefiles/dotlottie-web/dist/dotlottie-player.wasm?url';

// Lottie's browser build would otherwise fetch its runtime from a CDN.
setWasmUrl(wasmUrl);
