// Jest maps global.css to this empty module.
