// A checkout keeps its server's data beside the code, not in the home folder as the installed command does.
process.env.DATA_DIR ||= '.data';
