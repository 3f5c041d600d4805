import path from 'node:path';
import express from 'express';

const exportDirectory = path.resolve('dev/dist');

express()
  .use(express.static(exportDirectory))
  .use((_request, response) =>
    response.sendFile('index.html', { root: exportDirectory }),
  )
  .listen(Number(process.env.PORT), 'localhost');
