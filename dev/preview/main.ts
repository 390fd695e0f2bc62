import './styles/fonts.css';

const MIN_WORKBENCH_WIDTH = 800;

// The workbench loads this same page in a phone-sized iframe, which takes the second branch.
if (window.innerWidth >= MIN_WORKBENCH_WIDTH) {
  void import('./mountWorkbench');
} else {
  void import('./mountApp');
}
