// One test file for them all, because each file loads the whole app again.
import './paths/account';
import './paths/chat';
import './paths/controls';
import './paths/downloads';
import './paths/links';
import './paths/media';
import './paths/uploads';
import './paths/screens';
