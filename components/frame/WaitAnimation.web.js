import Pending from '../common/Pending.js';

// Lottie's web player fetches its engine from the network, so the web shows the plain spinner.
export default Pending;
