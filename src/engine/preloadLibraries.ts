/**
 * The phone's bundle evaluates a module on first use. For these libraries that would block the
 * thread for more than a frame during a job or a search, so they load behind the splash screen.
 */

import 'numfmt';
import 're2js';
