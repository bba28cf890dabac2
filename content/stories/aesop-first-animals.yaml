id: aesop-first-animals
title: First Animal Fables
translation: 动物寓言启蒙
collection: first-stories
cover: {color: green, sprites: [fox, crow]}
stories:
  - id: dog-and-his-bone
    title: The Dog and His Bone
    translation: 狗和他的倒影
    level: short
    source: Perry 133
    scenes: |
      @ road dog bone
      A dog has a big bone. | 小狗有一根大骨头。
      He runs home with it. | 他叼着骨头往家跑。
      @ river dog question bridge
      He stops on a bridge. | 他在桥上停了下来。
      He looks down at the water. | 他低头往水里看。
      Look, a dog with a bone! | 瞧，那儿也有一只叼着骨头的狗！
      "I want that bone too," he thinks. | 他想：“那根骨头我也要。”
      @ river dog anger bone
      He opens his mouth. "Woof!" | 他张开嘴：“汪！”
      Down goes his bone, into the water. | 他的骨头掉进了水里。
      @ river dog tears
      Oh no, that dog is him! | 哎呀，那只狗就是他自己！
      Now he has no bone at all. | 现在他一根骨头也没有了。
  - id: fox-and-crow
    title: The Fox and the Crow
    translation: 狐狸和乌鸦
    level: short
    source: Perry 124
    scenes: |
      @ forest fox tree crow cheese
      A crow sits in a tree. | 乌鸦站在树上。
      She has some cheese in her mouth. | 她嘴里叼着一块奶酪。
      A fox sees it and wants it. | 狐狸看见了，很想吃。
      @ forest fox speech crow
      "Good morning, pretty bird!" he says. | 他说：“早上好，漂亮的鸟儿！”
      "I love your black coat." | “我真喜欢你的黑外套。”
      "But can you sing?" | “可是你会唱歌吗？”
      @ forest fox cheese crow music
      The crow is very happy. | 乌鸦高兴极了。
      She opens her mouth and sings. | 她张开嘴唱了起来。
      Down comes the cheese! | 奶酪掉下来啦！
      @ forest fox cheese crow tears
      "Yummy! Thank you," says the fox. | 狐狸说：“真好吃！谢谢你。”
  - id: fox-and-stork
    title: The Fox and the Stork
    translation: 狐狸和鹳
    level: short
    source: Perry 426
    scenes: |
      @ cottage fox plate stork
      Fox makes soup for Stork. | 狐狸做了汤请鹳来喝。
      He puts it on a plate. | 他把汤盛在盘子里。
      But Stork's mouth is very long. | 可是鹳的嘴太长了。
      She can't eat, and Fox laughs. | 她喝不到，狐狸哈哈大笑。
      @ road stork idea fox
      "Come to my house tomorrow," says Stork. | 鹳说：“明天请到我家来吧。”
      @ garden stork vase fox
      She puts her soup in tall jars. | 她把汤装在高高的瓶子里。
      Her long mouth goes in. Yummy! | 她的长嘴伸了进去，真好喝！
      @ garden stork vase fox tears
      Fox tries, but his nose is too big. | 狐狸试了试，可他的鼻子太大了。
      Today it is Fox who goes home hungry. | 今天，轮到狐狸饿着肚子回家了。
  - id: ant-and-grasshopper
    title: The Ant and the Grasshopper
    translation: 蚂蚁和蚱蜢
    level: short
    source: Perry 373
    scenes: |
      @ meadow ant grasshopper music
      It is warm and sunny. | 天气暖和，阳光明媚。
      Grasshopper sings all day. | 蚱蜢整天唱歌。
      "Come and play, Ant!" he says. | 他说：“蚂蚁，来玩吧！”
      @ field ant wheat grasshopper
      "Not now," says Ant. | 蚂蚁说：“现在不行。”
      "I am taking food home for winter." | “我要把过冬的粮食搬回家。”
      @ snow grasshopper tears
      Now winter is here. | 冬天来了。
      Grasshopper is cold, and he has no food. | 蚱蜢很冷，也没有东西吃。
      @ snow ant door grasshopper
      He goes to Ant's door. | 他来到蚂蚁家门口。
      "Where is your food?" asks Ant. | 蚂蚁问：“你的粮食呢？”
      "I only have songs," he says. | 他说：“我只有歌。”
      "And I can't eat songs!" | “可歌不能当饭吃呀！”
  - id: goose-and-golden-eggs
    title: The Goose and the Golden Eggs
    translation: 下金蛋的鹅
    level: short
    source: Perry 87
    scenes: |
      @ farm farmer goose golden-egg
      A farmer has a goose. | 农夫有一只鹅。
      One morning, he sees a yellow egg. | 一天早上，他看见一个黄澄澄的蛋。
      "Wow, it is gold!" he says. | 他说：“哇，是金的！”
      Every day, he gets one more. | 每天他都能再得到一个。
      @ cottage farmer idea golden-egg golden-egg
      But one a day is too slow. | 可是一天一个太慢了。
      "I want all the eggs now!" | “我现在就要所有的蛋！”
      @ farm farmer surprise
      So he kills the goose and looks inside. | 于是他杀了鹅，往鹅肚子里看。
      There is no gold. | 里面没有金子。
      @ farm farmer tears
      Now he has no goose and no eggs. | 现在，鹅没了，蛋也没了。
  - id: bell-for-cat
    title: A Bell for the Cat
    translation: 给猫挂铃铛
    level: short
    source: Perry 613
    scenes: |
      @ cottage cat mouse brown-mouse
      The mice do not like the cat. | 老鼠们不喜欢猫。
      She walks softly, and then she jumps! | 她悄悄走来，然后猛地一扑！
      @ night-cottage mouse idea brown-mouse bell
      "I know!" says a little mouse. | 一只小老鼠说：“有办法了！”
      "Let's put a bell on her neck." | “我们在她脖子上挂个铃铛吧。”
      "Then we can hear her and run." | “这样我们一听见就能跑。”
      All the mice clap and dance. | 老鼠们又拍手又跳舞。
      @ night-cottage brown-mouse question bell mouse
      "Very good," says Grandpa Mouse. | 鼠爷爷说：“很好。”
      "But who can put it on?" | “可是谁去挂呢？”
      "Not me! Not me!" say all the mice. | 老鼠们都说：“我不去！我不去！”
  - id: frog-and-ox
    title: The Frog and the Ox
    translation: 青蛙和牛
    level: short
    source: Perry 376
    scenes: |
      @ pond frog ox
      A little frog sees an ox. | 小青蛙看见了一头牛。
      "Dad, the ox is so big!" he says. | 他说：“爸爸，牛可真大呀！”
      @ pond frog frog
      "I can be big too," says Dad. | 爸爸说：“我也能变大。”
      He takes in some air. | 他吸了一口气。
      "Is he this big?" | “他有这么大吗？”
      "No, Dad, he is bigger." | “不，爸爸，他还要大。”
      Dad takes in more and more. | 爸爸吸呀，吸呀。
      Now he looks like a green balloon. | 现在他就像一个绿气球。
      @ pond frog dizzy frog surprise
      "Is he this..." Pop! | “他有这么……”噗！
      Out comes all the air. | 气全跑光了。
      Dad is a small frog again. | 爸爸又成了一只小小的青蛙。
  - id: walk-straight-little-crab
    title: Walk Straight, Little Crab
    translation: 小螃蟹和妈妈
    level: short
    source: Perry 322
    scenes: |
      @ beach crab crab
      Little Crab is walking with his mum. | 小螃蟹和妈妈在散步。
      He goes left, and he goes right. | 他一会儿往左，一会儿往右。
      "Stop! Don't walk like that," says Mum. | 妈妈说：“停！别那样走路。”
      "Walk straight, please." | “要直着走。”
      @ beach crab question crab
      "How, Mum? Can you show me?" | “怎么走呀，妈妈？你能教教我吗？”
      "Yes, look at me," says Mum. | 妈妈说：“好，看我的。”
      @ beach crab shell crab dizzy
      She goes left. Oops! | 她往左去了，哎呀！
      She tries again, and she goes right. | 她再试一次，又往右去了。
      Little Crab claps. | 小螃蟹拍起手来。
      "Mum, you walk just like me!" | “妈妈，你走得和我一模一样！”
  - id: dog-in-hay
    title: The Dog in the Hay
    translation: 占着草料的狗
    level: short
    source: Perry 702
    scenes: |
      @ farm dog zzz haystack
      A dog is asleep in the hay. | 一只狗在干草里睡觉。
      It is a nice, warm bed. | 这张床又舒服又暖和。
      @ farm dog anger haystack cow
      A cow comes home for dinner. | 牛回家来吃晚饭。
      "Woof! Go away!" says the dog. | 狗说：“汪！走开！”
      "Do you eat hay?" asks the cow. | 牛问：“你吃干草吗？”
      "No, I don't like it." | “不，我不爱吃。”
      "Then can I have some, please?" | “那请让我吃一点儿，好吗？”
      "No, you can't!" | “不行！”
      @ farm haystack cow tears
      "What a bad dog," says the cow. | 牛说：“这狗真不讲理。”
      "He doesn't want it, but he won't share!" | “他自己不吃，还不让我吃！”
  - id: fox-and-goat
    title: The Fox and the Goat
    translation: 狐狸和山羊
    level: short
    source: Perry 9
    scenes: |
      @ field fox well goat
      Oops! A fox is in a well. | 哎呀！狐狸掉进井里了。
      He can't get out. | 他出不来。
      A goat comes and looks down. | 一只山羊走来，往下看。
      "Is the water good?" she asks. | 她问：“水好喝吗？”
      @ field fox idea well
      "Very good! Come and try," he says. | 他说：“好喝极了！快来尝尝。”
      The goat jumps in. | 山羊跳了下去。
      The fox uses her back to jump out! | 狐狸踩着她的背，跳了出来！
      @ field goat tears well fox
      "Wait! What about me?" says the goat. | 山羊说：“等等！那我呢？”
      "Next time, look before you jump," he says. | 他说：“下次先看清楚再跳吧。”
  - id: fox-who-eats-too-much
    title: The Fox Who Eats Too Much
    translation: 吃撑了的狐狸
    level: short
    source: Perry 24
    scenes: |
      @ forest fox tree bread
      A hungry fox sees a tall tree. | 一只饿狐狸看见一棵大树。
      The tree has a small hole. | 树上有个小洞。
      In the hole is a farmer's lunch! | 洞里放着农夫的午饭！
      @ forest fox heart bread meat
      In he goes, and he eats it all. | 他钻进去，把东西全吃光了。
      Now his tummy is like a ball. | 现在他的肚子圆得像个球。
      @ forest fox tears tree fox
      "Help! I can't get out!" he says. | 他说：“救命！我出不去了！”
      His friend comes and looks. | 他的朋友过来看了看。
      "Just sit and wait," she says. | 她说：“你就坐着等吧。”
      "When you are thin again, come out!" | “等你又饿瘦了，就出来啦！”
  - id: hello-mr-lion
    title: Hello, Mr Lion
    translation: 没见过狮子的狐狸
    level: short
    source: Perry 10
    scenes: |
      @ savanna fox surprise lion
      On Monday, a little fox sees a lion. | 星期一，小狐狸看见了一头狮子。
      What a big head! What big teeth! | 好大的脑袋！好大的牙！
      She runs home to her mum. | 她跑回家找妈妈。
      @ savanna fox tree lion
      On Tuesday, she sees him again. | 星期二，她又看见了他。
      Her legs shake, but she does not run. | 她的腿直发抖，可她没有跑。
      She stands by a tree and looks. | 她站在树旁看着他。
      @ savanna fox speech lion
      On Wednesday, she walks up to him. | 星期三，她走到了他面前。
      "Hello, Mr Lion," she says. | 她说：“你好，狮子先生。”
      "How are you today?" | “你今天好吗？”
  - id: fly-on-ox
    title: The Fly on the Ox
    translation: 牛背上的小飞虫
    level: short
    source: Perry 137
    scenes: |
      @ meadow fly ox
      A little fly sits on an ox. | 一只小飞虫落在牛身上。
      He sits there all afternoon. | 他在那儿待了一下午。
      The ox eats and eats the green grass. | 牛一直埋头吃着青草。
      @ meadow fly speech ox
      "I am so sorry," says the fly. | 小飞虫说：“真对不起。”
      "I know I am very heavy." | “我知道我很重。”
      "Do you want me to go now?" | “你想让我现在就走吗？”
      @ meadow fly ox question
      The ox looks up. | 牛抬起头来。
      "Who is that?" he says. | 他说：“谁在说话？”
      "Oh, are you there?" | “哦，原来你在那儿呀？”
      "Stay or go. I can't feel you!" | “你留也好，走也好，我都感觉不到！”
  - id: rooster-and-pearl
    title: The Rooster and the Pearl
    translation: 公鸡和珍珠
    level: short
    source: Perry 503
    scenes: |
      @ farm rooster hen
      A rooster is looking for his breakfast. | 公鸡正在找早饭吃。
      He looks in the grass. | 他在草丛里找。
      He looks under the flowers. | 他在花儿下面找。
      @ farm rooster question pearl
      What is this? It is small and white. | 这是什么？小小的，白白的。
      Is it rice? He tries it. | 是米粒吗？他啄了一口。
      Ouch! It is a pearl. | 哎哟！是一颗珍珠。
      "People love you," he says. | 他说：“人们都喜欢你。”
      "But I can't eat you." | “可我不能吃你呀。”
      @ farm rooster heart corn
      He walks on and sees some corn. | 他接着往前走，看见了玉米。
      "Now, that is what I want!" | “这才是我想要的！”
  - id: peacock-and-crane
    title: The Peacock and the Crane
    translation: 孔雀和鹤
    level: short
    source: Perry 294
    scenes: |
      @ garden peacock crane
      A peacock meets a crane. | 孔雀遇见了鹤。
      He opens his big tail. | 他展开了大尾巴。
      "Look at me!" he says. | 他说：“看看我！”
      "I am blue and green and yellow." | “我有蓝色、绿色，还有黄色。”
      @ garden peacock sparkles crane
      "I am like a rainbow." | “我就像一道彩虹。”
      "You are just black and white." | “你只有黑色和白色。”
      @ sky crane sun
      "Yes," says the crane, and up she goes. | “是呀。”鹤说着，飞了起来。
      "But I can fly up to the stars." | “可我能飞到星星那儿去。”
      @ farm peacock hen
      The peacock can only walk with the chickens. | 孔雀只能和鸡一起在地上走。
  - id: leopards-fine-coat
    title: The Leopard's Fine Coat
    translation: 狐狸和豹子
    level: short
    source: Perry 12
    scenes: |
      @ jungle leopard fox
      Leopard and Fox sit under a tree. | 豹子和狐狸坐在树下。
      "I am beautiful," says Leopard. | 豹子说：“我真美。”
      "I am beautiful too," says Fox. | 狐狸说：“我也很美。”
      @ jungle leopard sparkles fox
      "You? Look at my fine yellow coat!" | “你？看看我漂亮的黄外套！”
      "Count my spots: one, two, three, four!" | “数数我的斑点：一、二、三、四！”
      "What do you have?" | “你有什么呢？”
      @ jungle leopard question fox idea
      Fox touches her head. | 狐狸摸了摸自己的脑袋。
      "My good things are in here," she says. | 她说：“我的好东西都在这里面。”
      "I have more ideas than you have spots!" | “我的主意比你的斑点还多！”
  - id: donkey-in-lions-coat
    title: The Donkey in the Lion's Coat
    translation: 披着狮皮的驴
    level: short
    source: Perry 188
    scenes: |
      @ forest donkey lion-skin
      A donkey finds a lion's coat. | 驴捡到一件狮子皮外衣。
      He puts it on. | 他把它披在身上。
      "Now I am a lion!" he says. | 他说：“现在我是狮子啦！”
      @ meadow donkey sheep surprise rabbit
      The sheep see him and run. | 绵羊看见他就跑。
      The rabbits see him and run. | 兔子看见他也跑。
      The donkey is very happy. | 驴得意极了。
      @ forest donkey music fox
      He sees a fox and opens his mouth. | 他看见狐狸，张嘴就叫。
      "Hee-haw! Hee-haw!" | “啊呃！啊呃！”
      @ forest donkey surprise fox
      The fox does not run. | 狐狸没有跑。
      "Nice coat, Donkey," she says. | 她说：“外衣不错呀，驴。”
      "But I know that song!" | “可你这叫声我认得！”
  - id: donkey-and-salt
    title: The Donkey and the Salt
    translation: 驮盐的驴
    level: short
    source: Perry 180
    scenes: |
      @ road donkey sack farmer
      A donkey has big bags of salt. | 驴驮着几大袋盐。
      They are very heavy. | 袋子可沉了。
      @ river donkey surprise sack
      Oops! Down he goes, in the water. | 哎呀！他跌进了水里。
      The water washes the salt out. | 水把盐冲走了。
      Now the bags are light! | 袋子变轻啦！
      @ river donkey idea sack
      One day, he has bags of cotton. | 有一天，他驮的是棉花。
      "I know what to do," he says. | 他说：“我知道该怎么办。”
      He sits down in the water again. | 他又一屁股坐进水里。
      @ road donkey tears sack farmer
      But cotton holds water. | 可是棉花会吸水。
      Now the bags are very, very heavy! | 这下，袋子沉得不得了！
  - id: hares-and-frogs
    title: The Hares and the Frogs
    translation: 兔子和青蛙
    level: short
    source: Perry 138
    scenes: |
      @ meadow hare tears hare
      The hares are sad. | 兔子们很难过。
      "We run from dogs," says one. | 一只说：“我们见了狗要跑。”
      "We run from big birds," says his sister. | 他妹妹说：“见了大鸟也要跑。”
      "We are afraid of everything!" | “我们什么都怕！”
      @ pond hare hare frog frog
      They all run down to the pond. | 他们一起往池塘跑去。
      Ten frogs are sitting there. | 那儿蹲着十只青蛙。
      "Help! Hares!" say the frogs. | 青蛙们叫道：“救命！兔子来了！”
      They all jump into the water. | 他们全跳进了水里。
      @ pond hare idea hare
      "Look, they are afraid of us!" | “瞧，他们还怕我们呢！”
      And the hares go home happy. | 兔子们高高兴兴地回家了。
  - id: little-mole
    title: The Little Mole
    translation: 小鼹鼠
    level: short
    source: Perry 214
    scenes: |
      @ garden mole mole
      Moles can't see very well. | 鼹鼠的眼睛不好。
      But Little Mole says, "Mum, I can see!" | 可小鼹鼠说：“妈妈，我看得见！”
      "Really? Let's try," says Mum. | 妈妈说：“真的吗？我们来试试。”
      @ garden mole question ginger mole
      She puts some ginger by his nose. | 她把一块香香的姜放在他鼻子前。
      "What is this?" she asks. | 她问：“这是什么？”
      Little Mole looks and looks. | 小鼹鼠看了又看。
      "I know! It is a stone." | “我知道！是石头。”
      @ garden mole surprise mole
      "Oh, my baby," says Mum. | 妈妈说：“唉，我的宝贝。”
      "Your eyes are not good." | “你的眼睛不好使。”
      "And now I know your nose isn't, either!" | “现在我知道，你的鼻子也不灵！”
  - id: doctor-frog
    title: Doctor Frog
    translation: 青蛙医生
    level: short
    source: Perry 289
    scenes: |
      @ pond frog speech
      A frog jumps out of the pond. | 一只青蛙从池塘里跳出来。
      "Come here, all of you!" he says. | 他说：“大家都过来！”
      "I am a great doctor." | “我是个了不起的医生。”
      @ meadow frog rabbit pig
      "I can help your eyes and ears." | “我会治眼睛和耳朵。”
      "I can help your legs and feet." | “我会治腿和脚。”
      "Wow!" say the rabbit and the pig. | 兔子和小猪说：“哇！”
      @ meadow frog surprise fox
      But the fox looks at him. | 狐狸却打量着他。
      "Your face is green," she says. | 她说：“你脸色发青。”
      "And you can't walk, you just jump." | “你连路都不会走，只会蹦。”
      "Doctor, please help yourself first!" | “医生，先给自己治治吧！”
  - id: two-roosters
    title: The Two Roosters
    translation: 两只公鸡
    level: short
    source: Perry 281
    scenes: |
      @ farm rooster anger rooster
      Here are two roosters on a farm. | 农场里有两只公鸡。
      "This is my farm!" says Big Rooster. | 大公鸡说：“这是我的农场！”
      "No, it's not!" says Little Rooster. | 小公鸡说：“不，不是你的！”
      They fight, and Big Rooster wins. | 他们打了一架，大公鸡赢了。
      @ farm rooster music house
      He flies up on the house and sings. | 他飞上屋顶，放声高唱。
      "Look at me! I am so great!" | “快看我！我多了不起！”
      @ sky eagle rooster surprise
      An eagle does look at him. | 老鹰真的看见他了。
      Down she comes and takes him away! | 她冲下来，把他抓走了！
      @ farm rooster hen
      Now Little Rooster has the farm. | 现在，农场是小公鸡的了。
  - id: crows-new-feathers
    title: The Crow's New Feathers
    translation: 乌鸦的新羽毛
    level: short
    source: Perry 101
    scenes: |
      @ forest crow parrot peacock
      The birds want a beautiful king. | 鸟儿们要选一位漂亮的国王。
      Crow is sad. He has no bright colours. | 乌鸦很难过，他没有鲜艳的羽毛。
      @ river crow idea feather feather
      He sees some feathers by the water. | 他看见水边有一些羽毛。
      He picks up red, blue and green ones. | 他捡起红的、蓝的和绿的。
      He puts them all on. | 他把它们全插在身上。
      @ forest crow sparkles peacock parrot
      "Wow! Who is that?" say the birds. | 鸟儿们说：“哇！那是谁？”
      "Wait, that's my feather!" says Parrot. | 鹦鹉说：“等等，那是我的羽毛！”
      "And that one is mine!" says Peacock. | 孔雀说：“那根是我的！”
      @ forest crow tears
      They take them back. | 大家把羽毛都拿了回去。
      Crow is just Crow again. | 乌鸦又变回了乌鸦。
  - id: mouse-and-bull
    title: The Mouse and the Bull
    translation: 老鼠和公牛
    level: short
    source: Perry 353
    scenes: |
      @ farm mouse ox zzz
      A big bull is asleep. | 大公牛睡着了。
      A little mouse bites his nose. | 小老鼠咬了一口他的鼻子。
      @ farm mouse wall ox anger
      The bull wakes up. Run, Mouse, run! | 公牛醒了。快跑，小老鼠，快跑！
      In she goes, under a wall. | 她一下子钻到了墙底下。
      The bull tries again and again. | 公牛试了一次又一次。
      But he can't get in. | 可他就是进不去。
      @ farm wall mouse ox zzz
      Now he is sleepy, and he sits down. | 他累得犯困，趴了下来。
      Out comes the mouse and bites again! | 老鼠跑出来，又咬了一口！
      "You are big," she says. | 她说：“你个子是大。”
      "But look what a little mouse can do!" | “可瞧瞧小老鼠的本事吧！”
  - id: thirsty-pigeon
    title: The Thirsty Pigeon
    translation: 口渴的鸽子
    level: short
    source: Perry 201
    scenes: |
      @ sky pigeon sun
      It is a hot, hot day. | 天好热好热。
      A pigeon wants some water. | 鸽子想喝水。
      She looks up, and she looks down. | 她上看看，下看看。
      @ village pigeon heart cup-picture
      There! She sees a big blue cup. | 在那儿！她看见一个蓝色的大杯子。
      "Water for me!" she says. | 她说：“有水喝啦！”
      She does not stop to look again. | 她没有停下来再看一眼。
      She flies at it very fast. | 她飞快地冲了过去。
      @ village pigeon dizzy cup-picture
      Bang! Down she goes. | 砰！她摔了下来。
      "Oh, my head!" | “哎哟，我的头！”
      The cup is just a picture. | 原来那杯子只是一幅画。
