export const SAVE_FAILED_MESSAGE = "Couldn't save. Try again";
export const DELETE_FAILED_MESSAGE = 'Couldn’t delete. Try again';
