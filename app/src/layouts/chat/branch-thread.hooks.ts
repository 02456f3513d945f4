import { notifyProblem } from "../../components/notice.component";
import { useFindBranchThread } from "../../store/api/threads.api";

/** Gives the action that finds a branch's thread and opens it. */
export const useBranchThreadOpener = (branchId: string, onOpen: (threadId: string) => void): (() => void) => {
	const findBranchThread = useFindBranchThread();
	return () => void findBranchThread(branchId).then(({ id }) => onOpen(id), notifyProblem);
};
