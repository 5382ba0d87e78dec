// These run in one process, so that they can share one world.
import './accessTable.js';
import './whoSeesWhat.js';
import './leaving.js';
import './badInput.js';
