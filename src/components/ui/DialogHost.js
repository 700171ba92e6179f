import { useDialogStore } from './dialog';
import QuestionCard from './QuestionCard';
import TopLayer from './TopLayer';

/** Drawn by the app, since Android's alert holds three buttons at most and no line under one. */
export default function DialogHost() {
  const { question } = useDialogStore();
  if (!question) return null;
  return (
    <TopLayer label={question.title} onClose={() => question.answer(null)}>
      <QuestionCard key={question.id} question={question} />
    </TopLayer>
  );
}
