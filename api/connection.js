import NetInfo from '@react-native-community/netinfo';

// By default NetInfo tests the connection with requests of its own: on iOS, to Google.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Asks the system afresh. A connection of unknown state is worth trying. */
export const isOnline = async () => (await NetInfo.refresh()).isConnected !== false;
